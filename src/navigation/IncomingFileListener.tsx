import {
  NavigationContainerRefContext,
  StackActions,
} from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useDevices } from '../hooks/useServices';
import type { ImportParams } from './params/import';

/** Opens the preview for "Open in Cuelight". Render it after the navigator, which must be mounted first. */
export function IncomingFileListener(): null {
  const { incomingSources } = useDevices();
  const container = useContext(NavigationContainerRefContext);

  useEffect(() => {
    if (!container) {
      return undefined;
    }
    return incomingSources.subscribe(source => {
      const params: ImportParams['ImportPreview'] = {
        flow: { firstRouteIndex: container.getRootState()?.routes.length ?? 1 },
        source,
      };
      container.dispatch(StackActions.push('ImportPreview', params));
    });
  }, [incomingSources, container]);

  return null;
}
