import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Flame from 'lucide-react-native/icons/flame';
import Inbox from 'lucide-react-native/icons/inbox';
import Library from 'lucide-react-native/icons/library';
import Settings from 'lucide-react-native/icons/settings';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { formatCount } from '../../constants/format';
import { usePlan } from '../../hooks/billing/usePlan';
import { useFollowRequestsLabel } from '../../hooks/feed/usePeople';
import { useStreakDayCount } from '../../hooks/training/useTrainingLog';
import { useUnreadCommentCount } from '../../hooks/troupes/useCommentThreads';
import { space } from '../../theme/tokens';
import { CueLamp, Row, RowGroup } from '../ui';

export type AppSection =
  'notes' | 'train' | 'troupes' | 'feedback' | 'feed' | 'account' | 'settings';

interface SidePanelMenuProps {
  onClose(): void;
  onOpenSection(section: AppSection): void;
}

export function SidePanelMenu({
  onClose,
  onOpenSection,
}: SidePanelMenuProps): ReactElement {
  const { isPro } = usePlan();
  const streakDayCount = useStreakDayCount();
  const unreadCount = useUnreadCommentCount();
  const requestsLabel = useFollowRequestsLabel();
  const openSection = (section: AppSection): void => {
    onClose();
    onOpenSection(section);
  };
  return (
    <SafeAreaView edges={['top', 'bottom', 'left']} style={styles.fill}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <CueLamp state="go" label="Cuelight" variant="title" />
        </View>
        <RowGroup>
          <Row icon={Library} title="Library" onPress={onClose} />
          <Row
            icon={StickyNote}
            title="Notes"
            onPress={() => openSection('notes')}
          />
          <Row
            icon={Flame}
            title="Train"
            subtitle={
              streakDayCount > 0 ? `${streakDayCount}-day streak` : undefined
            }
            onPress={() => openSection('train')}
          />
          <Row
            icon={Users}
            title="Troupes"
            onPress={() => openSection('troupes')}
          />
          <Row
            icon={Inbox}
            title="Feedback"
            subtitle={
              unreadCount > 0
                ? formatCount(unreadCount, 'new comment')
                : undefined
            }
            onPress={() => openSection('feedback')}
          />
          <Row
            icon={Clapperboard}
            title="Feed"
            subtitle={requestsLabel}
            onPress={() => openSection('feed')}
          />
        </RowGroup>
        <View style={styles.fill} />
        <RowGroup>
          <Row
            icon={User}
            title="Account"
            subtitle={isPro ? 'Pro plan' : 'Free plan'}
            onPress={() => openSection('account')}
          />
          <Row
            icon={Settings}
            title="Settings"
            onPress={() => openSection('settings')}
          />
        </RowGroup>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingBottom: space.lg },
  brand: { padding: space.xl },
});
