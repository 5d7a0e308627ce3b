import type {ReactNode} from 'react';

import {MenuCard} from '@bhunadi/mobile/src/components/MenuCard';
import {MenuRow} from '@bhunadi/mobile/src/components/MenuRow';
import type {SensorDevice} from '@bhunadi/mobile/src/services/sensor/SensorLink';

type Props = {
  devices: SensorDevice[];
  onChoose: (device: SensorDevice) => void;
};

/** Shows each address, because many sensors have the same name. */
export const DeviceList = ({devices, onChoose}: Props): ReactNode =>
  devices.length > 0 && (
    <MenuCard>
      {devices.map(device => (
        <MenuRow
          key={device.address}
          icon="bluetooth"
          label={device.name}
          description={device.address}
          onPress={() => onChoose(device)}
        />
      ))}
    </MenuCard>
  );
