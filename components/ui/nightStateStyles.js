import Droplet from 'lucide-react-native/icons/droplet';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';

/**
 * The look and spoken label of each state of `getNightState`. A state is never colour alone.
 * `color` is the token of the glyph and of text on the cell.
 */
export const NIGHT_STATE_STYLES = {
  dry: { label: 'dry', className: 'bg-dry', icon: Sun, color: 'dryForeground' },
  wet: { label: 'wet', className: 'bg-wet', icon: Droplet, color: 'wetForeground' },
  unrecorded: {
    label: 'not recorded',
    className: 'bg-unrecorded',
    icon: null,
    color: 'mutedForeground',
  },
  tonight: { label: 'tonight', className: 'border-2 border-primary', icon: Moon, color: 'primary' },
  unavailable: { label: 'not available', className: '', icon: null, color: 'mutedForeground' },
};
