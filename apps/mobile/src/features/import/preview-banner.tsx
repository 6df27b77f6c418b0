import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/banner';
import type { Interruption } from './use-import-plan';

export function PreviewBanner({
  hasPulled,
  interruption,
}: {
  hasPulled: boolean;
  interruption?: Interruption;
}): ReactNode {
  if (!hasPulled) {
    return (
      <Banner
        icon={CloudDownload}
        title="Your history is still downloading"
        message="You can import once it’s here, so that nothing is added twice."
      />
    );
  }
  if (interruption === 'writeFailed') {
    return (
      <Banner
        icon={CircleAlert}
        tone="danger"
        title="The import didn’t finish"
        message="Free up some space on your phone, then import the rest. Nothing is added twice."
      />
    );
  }
  if (interruption === 'stopped') {
    return (
      <Banner
        icon={CirclePause}
        title="Import stopped"
        message="What was imported so far stays. This is what’s left."
      />
    );
  }
  return null;
}
