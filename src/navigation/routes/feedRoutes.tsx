import { BlockedPeopleScreen } from '../../screens/BlockedPeopleScreen';
import { ConnectionsScreen } from '../../screens/ConnectionsScreen';
import { FeedScreen } from '../../screens/FeedScreen';
import { FindPeopleScreen } from '../../screens/FindPeopleScreen';
import { NewPostScreen } from '../../screens/NewPostScreen';
import { ProfileScreen } from '../../screens/ProfileScreen';
import { Stack } from '../Stack';

export const feedRoutes = (
  <>
    <Stack.Screen name="Feed">
      {({ navigation, route }) => (
        <FeedScreen
          // Remounts a scrolled feed at the top, where the new post is.
          key={route.params?.newPostId}
          onBack={navigation.goBack}
          onFindPeople={() => navigation.navigate('FindPeople')}
          onNewPost={() => navigation.navigate('NewPost', {})}
          onOpenProfile={userId => navigation.navigate('Profile', { userId })}
          onOpenRequests={() =>
            navigation.navigate('Connections', { initialList: 'requests' })
          }
        />
      )}
    </Stack.Screen>
    <Stack.Screen name="FindPeople">
      {({ navigation }) => (
        <FindPeopleScreen
          onBack={navigation.goBack}
          onOpenProfile={userId => navigation.navigate('Profile', { userId })}
        />
      )}
    </Stack.Screen>
    <Stack.Screen name="Profile">
      {({ navigation, route }) => (
        <ProfileScreen
          {...route.params}
          onBack={navigation.goBack}
          onNewPost={() => navigation.navigate('NewPost', {})}
          onOpenConnections={initialList =>
            navigation.navigate('Connections', { initialList })
          }
        />
      )}
    </Stack.Screen>
    <Stack.Screen name="Connections">
      {({ navigation, route }) => (
        <ConnectionsScreen
          {...route.params}
          onBack={navigation.goBack}
          onFindPeople={() => navigation.navigate('FindPeople')}
          onOpenProfile={userId => navigation.navigate('Profile', { userId })}
        />
      )}
    </Stack.Screen>
    <Stack.Screen name="NewPost">
      {({ navigation, route }) => (
        <NewPostScreen
          {...route.params}
          onBack={navigation.goBack}
          onPosted={newPostId => navigation.popTo('Feed', { newPostId })}
        />
      )}
    </Stack.Screen>
    <Stack.Screen name="BlockedPeople">
      {({ navigation }) => <BlockedPeopleScreen onBack={navigation.goBack} />}
    </Stack.Screen>
  </>
);
