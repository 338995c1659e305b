import { Platform } from 'react-native';
import AndroidDateDialog from './datePickers/AndroidDateDialog';
import IosDateSheet from './datePickers/IosDateSheet';

export default Platform.select({
  android: AndroidDateDialog,
  ios: IosDateSheet,
});
