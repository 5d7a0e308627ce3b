import type {ReactNode} from 'react';

import {Card} from '@bhunadi/mobile/src/components/Card';
import {SoilTypePrompt} from '@bhunadi/mobile/src/components/reading/SoilTypePrompt';
import {WaterGauge} from '@bhunadi/mobile/src/components/reading/WaterGauge';
import {useGetFieldQuery} from '@bhunadi/mobile/src/model/field/fieldApi';
import {selectLatestValue} from '@bhunadi/mobile/src/model/sensor/sampleSelectors';
import {useAppSelector} from '@bhunadi/mobile/src/store/hooks';

type Props = {fieldId: string};

export const LiveWaterGauge = ({fieldId}: Props): ReactNode => {
  const {data: field} = useGetFieldQuery(fieldId);
  const moisturePct = useAppSelector(state =>
    selectLatestValue(state, 'moisturePct'),
  );

  if (!field) {
    return null;
  }
  if (field.soilType === null) {
    return <SoilTypePrompt field={field} />;
  }
  return (
    moisturePct !== null && (
      <Card>
        <WaterGauge
          moisturePct={moisturePct}
          soilType={field.soilType}
          crop={field.crop}
        />
      </Card>
    )
  );
};
