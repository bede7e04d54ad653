import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { CastBoardScreen } from '../../screens/CastBoardScreen';
import { FeedbackScreen } from '../../screens/FeedbackScreen';
import { JoinTroupeScreen } from '../../screens/JoinTroupeScreen';
import { ScanInviteScreen } from '../../screens/ScanInviteScreen';
import { TroupeMembersScreen } from '../../screens/TroupeMembersScreen';
import { TroupeScreen } from '../../screens/TroupeScreen';
import { TroupesScreen } from '../../screens/TroupesScreen';
import { Stack, type StackParams } from '../Stack';

/** A join can finish after the user has gone back, when `replace` would remove another screen. */
function replaceWithTroupe(
  navigation: Pick<
    NativeStackNavigationProp<StackParams>,
    'isFocused' | 'replace'
  >,
  troupeId: string,
): void {
  if (navigation.isFocused()) {
    navigation.replace('Troupe', { troupeId });
  }
}

export const troupeRoutes = (
  <>
    <Stack.Screen name="Troupes">
      {({ navigation }) => (
        <TroupesScreen
          onBack={navigation.goBack}
          onOpenTroupe={troupeId => navigation.navigate('Troupe', { troupeId })}
          onTypeCode={() => navigation.navigate('JoinTroupe')}
          onScanCode={() => navigation.navigate('ScanInvite')}
        />
      )}
    </Stack.Screen>
    <Stack.Screen name="Troupe">
      {({ navigation, route: { params } }) => (
        <TroupeScreen
          {...params}
          onBack={navigation.goBack}
          onOpenCall={troupeId => navigation.navigate('Call', { troupeId })}
          onOpenFeedback={() => navigation.navigate('Feedback', params)}
          onOpenMembers={() => navigation.navigate('TroupeMembers', params)}
          onOpenScript={scriptId => navigation.push('Script', { scriptId })}
          onOpenCastBoard={scriptId =>
            navigation.navigate('CastBoard', { scriptId })
          }
          onImport={() => navigation.navigate('Import', params)}
        />
      )}
    </Stack.Screen>
    <Stack.Screen name="TroupeMembers">
      {({ navigation, route }) => (
        <TroupeMembersScreen
          {...route.params}
          onBack={navigation.goBack}
          onOpenProfile={userId => navigation.navigate('Profile', { userId })}
        />
      )}
    </Stack.Screen>
    <Stack.Screen name="JoinTroupe">
      {({ navigation, route }) => (
        <JoinTroupeScreen
          linkedCode={route.params?.code}
          onBack={navigation.goBack}
          onScanCode={() => navigation.replace('ScanInvite')}
          onOpenTroupe={troupeId => replaceWithTroupe(navigation, troupeId)}
        />
      )}
    </Stack.Screen>
    <Stack.Screen name="ScanInvite">
      {({ navigation }) => (
        <ScanInviteScreen
          onBack={navigation.goBack}
          onTypeCode={() => navigation.replace('JoinTroupe')}
          onOpenTroupe={troupeId => replaceWithTroupe(navigation, troupeId)}
        />
      )}
    </Stack.Screen>
    <Stack.Screen name="CastBoard">
      {({ navigation, route: { params } }) => (
        <CastBoardScreen
          {...params}
          onBack={navigation.goBack}
          onRecord={target =>
            navigation.navigate('RecordCues', { ...params, ...target })
          }
        />
      )}
    </Stack.Screen>
    <Stack.Screen name="Feedback">
      {({ navigation, route }) => (
        <FeedbackScreen
          troupeId={route.params?.troupeId}
          onBack={navigation.goBack}
          onOpenTroupes={() => navigation.navigate('Troupes')}
          onOpenLine={(scriptId, lineId) =>
            navigation.push('Script', { scriptId, lineId })
          }
        />
      )}
    </Stack.Screen>
  </>
);
