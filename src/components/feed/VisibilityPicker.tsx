import type { LucideIcon } from 'lucide-react-native';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../hooks/useServices';
import { canShareMedia } from '../../services/media/mediaStores';
import { space } from '../../theme/tokens';
import { MEDIA_SHARING_UNAVAILABLE_MESSAGE } from '../../types/media';
import { visibilitySchema, type Visibility } from '../../types/post';
import { AppText, Banner, Segments } from '../ui';

export const VISIBILITY_OPTIONS: Record<
  Visibility,
  { icon: LucideIcon; label: string; description: string }
> = {
  private: {
    icon: Lock,
    label: 'Private',
    description: 'Only you can see it.',
  },
  contacts: {
    icon: Users,
    label: 'Contacts',
    description: 'Followers whom you have accepted can see it.',
  },
  public: {
    icon: Globe,
    label: 'Public',
    description: 'Everyone on Cuelight can see it, except people you block.',
  },
};

export function ConfidentialityReminder(): ReactElement {
  return (
    <Banner
      icon={ShieldAlert}
      title="Sides can be confidential"
      message="Keep an audition tape private unless casting has said you may share it."
    />
  );
}

interface VisibilityPickerProps {
  value: Visibility;
  onChange(visibility: Visibility): void;
}

export function VisibilityPicker({
  value,
  onChange,
}: VisibilityPickerProps): ReactElement {
  if (!canShareMedia(useSession())) {
    return (
      <Banner
        icon={Lock}
        title="Private"
        message={MEDIA_SHARING_UNAVAILABLE_MESSAGE}
      />
    );
  }
  return (
    <View style={styles.field}>
      <AppText variant="captionBold" tone="quiet">
        Who can see it
      </AppText>
      <Segments
        label="Who can see it"
        options={visibilitySchema.options.map(visibility => ({
          value: visibility,
          label: VISIBILITY_OPTIONS[visibility].label,
        }))}
        value={value}
        onChange={onChange}
      />
      <AppText variant="caption" tone="quiet" aria-live="polite">
        {VISIBILITY_OPTIONS[value].description}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs } });
