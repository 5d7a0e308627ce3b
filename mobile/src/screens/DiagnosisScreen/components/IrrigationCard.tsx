import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {AnalysisResult} from '@bhunadi/common/src/api/analysisResult';
import type {IrrigationAction} from '@bhunadi/common/src/diagnosis';
import {
  Badge,
  type BadgeAppearance,
} from '@bhunadi/mobile/src/components/badges/Badge';
import {Card} from '@bhunadi/mobile/src/components/Card';
import {DetailRow} from '@bhunadi/mobile/src/components/DetailRow';
import {Text} from '@bhunadi/mobile/src/components/Text';
import {TextInLanguage} from '@bhunadi/mobile/src/components/TextInLanguage';
import {colors} from '@bhunadi/mobile/src/theme';

const ACTION_APPEARANCES: Record<IrrigationAction, BadgeAppearance> = {
  irrigateNow: {tone: 'danger', icon: 'water-alert'},
  irrigateSoon: {tone: 'warning', icon: 'watering-can'},
  waitForRain: {tone: 'info', icon: 'weather-rainy'},
  none: {tone: 'success', icon: 'check'},
  drain: {tone: 'excess', icon: 'waves'},
};

type Props = {diagnosis: AnalysisResult};

export const IrrigationCard = ({
  diagnosis: {irrigation, language},
}: Props): ReactNode => {
  const {t} = useTranslation();

  if (irrigation === null) {
    return (
      <Card title={t('irrigation.title')}>
        <Text color={colors.secondaryText}>{t('irrigation.unavailable')}</Text>
      </Card>
    );
  }
  const {action, depthMm, advice} = irrigation;
  return (
    <Card
      title={t('irrigation.title')}
      badge={
        <Badge
          {...ACTION_APPEARANCES[action]}
          label={t(`irrigation.actions.${action}`)}
        />
      }>
      {depthMm !== null && (
        <DetailRow
          label={t('irrigation.depth')}
          value={t('weather.millimetres', {value: depthMm})}
        />
      )}
      <TextInLanguage language={language}>{advice}</TextInLanguage>
    </Card>
  );
};
