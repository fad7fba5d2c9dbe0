import type { StyleProp, TextStyle } from 'react-native';
import AppText from './AppText';

interface SectionTitleProps {
  title: string;
  style?: StyleProp<TextStyle>;
}

export default function SectionTitle({ title, style }: SectionTitleProps) {
  return (
    <AppText role="heading" aria-level={2} variant="heading" style={style}>
      {title}
    </AppText>
  );
}
