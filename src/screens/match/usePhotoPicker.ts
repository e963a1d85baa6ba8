import { useNavigation } from '@react-navigation/native';

import { usePrompt } from '../../context/PromptContext';
import { useStores } from '../../context/StoresContext';
import { useProGate } from '../../hooks/useProGate';
import { useStatusMessages } from '../../hooks/useStatusMessages';

const UNREADABLE_PHOTO_MESSAGE = 'That image couldn’t be read. Try another photo.';

/** Returns a function that picks a photo and opens it for sampling. */
export function usePhotoPicker(): () => Promise<void> {
  const navigation = useNavigation();
  const { services, viewStore } = useStores();
  const checkAccess = useProGate();
  const showPrompt = usePrompt();
  const { runTask, showError } = useStatusMessages();

  async function explainDeniedAccess(): Promise<void> {
    const shouldOpenSettings = await showPrompt({
      title: 'Photo access is off',
      message:
        'To sample a color, allow Skeinery to see your photos in your phone’s settings. Photos never leave your phone. You can still match a hex or a thread.',
      options: [{ label: 'Open settings', value: true }],
      dismissLabel: 'Not now',
    });
    if (!shouldOpenSettings) return;
    await runTask(
      { failureText: 'Settings couldn’t be opened. Open them from your home screen.' },
      () => services.system.openAppSettings(),
    );
  }

  return async () => {
    if (!checkAccess('photo')) return;
    const result = await runTask(
      { progressText: 'Opening the photo…', failureText: UNREADABLE_PHOTO_MESSAGE },
      () => services.photos.pickPhoto(),
    );
    if (result?.status === 'denied') await explainDeniedAccess();
    if (result?.status === 'unreadable') showError(UNREADABLE_PHOTO_MESSAGE);
    if (result?.status === 'picked') {
      viewStore.setState({ photo: result.photo });
      navigation.navigate('PhotoSample');
    }
  };
}
