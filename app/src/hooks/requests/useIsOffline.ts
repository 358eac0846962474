import {selectIsOffline} from 'src/redux/connectivity';
import {useAppSelector} from 'src/redux/hooks';

export const useIsOffline = () => useAppSelector(selectIsOffline);
