import {createNavigationContainerRef} from '@react-navigation/native';

import type {RootParamList} from './types';

/** For navigating from outside a screen, as sheets and tapped alerts must. */
export const navigationRef = createNavigationContainerRef<RootParamList>();
