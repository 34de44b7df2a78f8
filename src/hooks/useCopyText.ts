import { usePlatform } from './useDependencies';
import { useShowToast } from './useShowToast';

/** Returns a function that copies `text` to the clipboard and confirms it by `label`. */
export function useCopyText(): (label: string, text: string) => void {
  const { device } = usePlatform();
  const showToast = useShowToast();

  return (label, text) => {
    device.copyText(text).then(
      () => showToast({ message: `${label} copied` }),
      () => showToast({ message: `${label} could not be copied.`, isError: true }),
    );
  };
}
