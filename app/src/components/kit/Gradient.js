import { LinearGradient } from 'expo-linear-gradient';
import { gradients } from '../../styles/theme';

/** A view whose ground is the theme's gradient of this `name`. */
export const Gradient = ({ name, ...props }) => <LinearGradient {...gradients[name]} {...props} />;
