import { PORT_IDS } from '@seberang/domain/routes';
import { View } from 'react-native';
import { choosePort, usePort, useScanCount } from '../../stores/desk';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { Chip } from '../kit/Chip';
import { SelectField } from '../kit/SelectField';
import { Hint } from '../kit/Text';

/** Asks a device that has no port yet. */
export function PortQuestion({ onDown }) {
  const text = useText();
  return (
    <View style={layout.tightStack}>
      <Hint>{text.queue.choosePort}</Hint>
      <View style={layout.wrap}>
        {PORT_IDS.map((port) => (
          <Chip
            key={port}
            label={text.queue.towns[port]}
            aria-label={text.ports[port]}
            onDown={() => onDown(port)}
            onPress={() => choosePort(port)}
          />
        ))}
      </View>
    </View>
  );
}

/** The port that was picked, and the way to change it. A scan closes its sheet. */
export function PortSelect() {
  const text = useText();
  const port = usePort();
  const scans = useScanCount();
  if (!port) return null;
  return (
    <SelectField
      key={scans}
      compact
      label={text.queue.port}
      options={PORT_IDS.map((id) => [id, text.queue.towns[id]])}
      value={port}
      onChange={choosePort}
    />
  );
}
