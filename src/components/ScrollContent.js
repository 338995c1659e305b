import { ScrollView } from 'react-native';
import { surfaces } from '../theme/surfaces';

export default function ScrollContent({ children }) {
  return (
    <ScrollView
      contentContainerStyle={surfaces.pageContent}
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </ScrollView>
  );
}
