import {useNavigation} from '@react-navigation/native';
import type {StackNavigationProp} from '@react-navigation/stack';

import type {RootParamList} from './types';

export const useAppNavigation = () =>
  useNavigation<StackNavigationProp<RootParamList>>();
