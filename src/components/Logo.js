import { Image } from 'react-native';
import logoImage from '../assets/images/logo.png';

export default function Logo({ size }) {
  return (
    <Image
      source={logoImage}
      style={{ height: size, width: size }}
      aria-hidden
    />
  );
}
