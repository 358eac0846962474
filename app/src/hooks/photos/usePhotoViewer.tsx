import {PhotoViewer, type ViewedPhoto} from 'src/components/photos/PhotoViewer';
import {useFullScreen} from 'src/contexts/FullScreenContext';

export function usePhotoViewer() {
  const present = useFullScreen();
  return {
    open: (items: ViewedPhoto[], startAt = 0) =>
      present(close => (
        <PhotoViewer items={items} startAt={startAt} onClose={close} />
      )),
  };
}
