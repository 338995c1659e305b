import { StyleSheet, View } from 'react-native';
import { CARD_PADDING } from '../theme/spacing';
import { surfaces } from '../theme/surfaces';

export default function Card({ style, ...viewProps }) {
  return <View style={[surfaces.card, styles.card, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { padding: CARD_PADDING },
});
