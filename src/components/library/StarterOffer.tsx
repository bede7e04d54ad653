import { useState, type ReactElement } from 'react';
import { STARTER_ROLES, STARTER_SCENE } from '../../constants/starterScene';
import { useAction } from '../../hooks/useAction';
import { useSession } from '../../hooks/useServices';
import { addStarterScene } from '../../services/scripts/addStarterScene';
import {
  AppText,
  Avatar,
  Button,
  Card,
  CueLamp,
  ErrorBanner,
  Row,
  RowGroup,
  Screen,
} from '../ui';

export function StarterOffer({
  onAnswered,
}: {
  onAnswered(): void;
}): ReactElement {
  const session = useSession();
  const [roleName, setRoleName] = useState<string>(STARTER_ROLES[0].name);
  const addition = useAction(async () => {
    await addStarterScene(session, roleName);
    onAnswered();
  });
  return (
    <Screen
      title="Welcome"
      footer={
        <>
          <Button
            label="Add the starter scene"
            isBusy={addition.isPending}
            onPress={addition.run}
          />
          <Button
            variant="secondary"
            label="I'll bring my own script"
            onPress={onAnswered}
          />
        </>
      }
    >
      <Card>
        <CueLamp
          state="standby"
          label="A scene to start with"
          variant="overline"
        />
        <AppText variant="display">{STARTER_SCENE.title}</AppText>
        <AppText tone="quiet">
          A railway station at closing time, and a coat that was not quite lost.
          It runs two minutes, and a synthetic voice reads opposite you.
        </AppText>
      </Card>
      <RowGroup
        title="Who do you play?"
        footnote="Your three free line analyses work only on your first script. If you add this scene, it will be your first."
      >
        {STARTER_ROLES.map(({ name, description }) => (
          <Row
            key={name}
            title={name}
            subtitle={description}
            leading={<Avatar name={name} />}
            isSelected={name === roleName}
            onPress={() => setRoleName(name)}
          />
        ))}
      </RowGroup>
      <ErrorBanner message={addition.errorMessage} />
    </Screen>
  );
}
