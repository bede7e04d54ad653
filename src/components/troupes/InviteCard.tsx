import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../constants/format';
import { useMemberName } from '../../hooks/troupes/useTroupeMembers';
import { useAction } from '../../hooks/useAction';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDevices, useSession } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { fontFamily, space } from '../../theme/tokens';
import { createInviteLink, formatInviteCode } from '../../types/inviteCode';
import {
  TROUPE_LIMITS,
  regenerateInviteCodeCallable,
  type Troupe,
} from '../../types/troupe';
import {
  AppText,
  Banner,
  Button,
  Card,
  ErrorBanner,
  Sheet,
  Touchable,
} from '../ui';
import { InviteQrCode } from './InviteQrCode';

const QR_CODE_SIZE = 140;
const ENLARGED_QR_CODE_SIZE = 288;

function formatValidity(remainingMs: number): string {
  const remaining =
    remainingMs >= millisecondsInDay
      ? formatCount(Math.round(remainingMs / millisecondsInDay), 'more day')
      : formatCount(Math.ceil(remainingMs / millisecondsInHour), 'more hour');
  return `Valid for ${remaining}`;
}

function createInviteMessage({ name, inviteCode }: Troupe): string {
  return `Join ${name} on Cuelight. Type the code ${formatInviteCode(inviteCode)} under Troupes, or open ${createInviteLink(inviteCode)}`;
}

function ExpiredInvite({ troupe }: { troupe: Troupe }): ReactElement {
  const { userId, backend } = useSession();
  const ownerName = useMemberName(troupe.ownerId);
  const regeneration = useAction(() =>
    backend.call(regenerateInviteCodeCallable, { troupeId: troupe.id }),
  );
  return (
    <Card>
      <AppText variant="label">The invite code has expired</AppText>
      {troupe.ownerId === userId ? (
        <Button
          label="Get a new code"
          isBusy={regeneration.isPending}
          onPress={regeneration.run}
        />
      ) : (
        <AppText tone="quiet">
          To invite someone, ask {ownerName} for a new one.
        </AppText>
      )}
      <ErrorBanner message={regeneration.errorMessage} />
    </Card>
  );
}

export function InviteCard({ troupe }: { troupe: Troupe }): ReactElement {
  const { shareSheet } = useDevices();
  const { showError } = useToast();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const now = useCurrentTime(time =>
    time < troupe.codeExpiresAt ? troupe.codeExpiresAt : null,
  );

  if (troupe.memberIds.length >= TROUPE_LIMITS.memberCount) {
    return (
      <Banner
        tone="accent"
        icon={Users}
        title="Full house"
        message={`A troupe holds ${TROUPE_LIMITS.memberCount} people. The invite comes back when someone leaves.`}
      />
    );
  }
  if (now >= troupe.codeExpiresAt) {
    return <ExpiredInvite troupe={troupe} />;
  }
  const code = formatInviteCode(troupe.inviteCode);
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label="Enlarge the QR code"
        onPress={() => setIsEnlarged(true)}
      >
        <InviteQrCode code={troupe.inviteCode} size={QR_CODE_SIZE} />
      </Touchable>
      <View style={styles.details}>
        <AppText variant="title" selectable isCentered style={styles.code}>
          {code}
        </AppText>
        <AppText variant="caption" tone="quiet" isCentered>
          {formatValidity(troupe.codeExpiresAt - now)}
        </AppText>
        <Button
          label="Share invite"
          onPress={() =>
            void shareSheet
              .shareText(createInviteMessage(troupe))
              .catch(showError)
          }
        />
      </View>
      {isEnlarged && (
        <Sheet
          title={`Scan to join ${troupe.name}`}
          onClose={() => setIsEnlarged(false)}
        >
          <InviteQrCode code={troupe.inviteCode} size={ENLARGED_QR_CODE_SIZE} />
          <AppText variant="display" isCentered style={styles.code}>
            {code}
          </AppText>
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
  },
  details: { flexGrow: 1, flexBasis: QR_CODE_SIZE, gap: space.sm },
  code: { fontFamily: fontFamily.scriptBold, letterSpacing: 2 },
});
