import { STARTER_SCENE } from '../../constants/starterScene';
import type { Session } from '../session/Session';
import { createScript } from './createScript';

export function addStarterScene(
  session: Session,
  roleName: string,
): Promise<string> {
  return createScript(session, STARTER_SCENE, [roleName]);
}
