import type {LocalPhoto} from 'src/apis/photos';
import {photoFiles} from 'src/device/photoFiles';
import {useMe} from 'src/hooks/account/useMe';
import {selectUser} from 'src/redux/authSlice';
import {useAppSelector, useAppStore} from 'src/redux/hooks';
import {
  type PhotoDraft,
  photoDraftChanged,
  selectPhotoDraft,
} from 'src/redux/photoDraftsSlice';

/** The photos chosen for one place, such as a chat. They stay through a restart. */
export function usePhotoDraft(place: string) {
  const store = useAppStore();
  const userId = useMe().id;
  const key = `${userId}/${place}`;
  const current = () => selectPhotoDraft(store.getState(), key);

  function change(part: Partial<PhotoDraft>) {
    if (selectUser(store.getState())?.id !== userId) return;
    store.dispatch(photoDraftChanged({key, draft: {...current(), ...part}}));
  }

  return {
    ...useAppSelector(state => selectPhotoDraft(state, key)),
    change,
    add: (added: LocalPhoto[]) =>
      change({photos: [...current().photos, ...added]}),
    /** Removes their files too. */
    discard(unwanted: LocalPhoto[]) {
      const ids = unwanted.map(({id}) => id);
      change({photos: current().photos.filter(({id}) => !ids.includes(id))});
      ids.forEach(id => void photoFiles.remove(id));
    },
    /** Empties the draft. The files are then the caller's. */
    take() {
      const taken = current();
      change({photos: []});
      return taken;
    },
  };
}
