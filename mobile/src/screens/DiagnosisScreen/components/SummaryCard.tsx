import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {AnalysisResult} from '@bhunadi/common/src/api/analysisResult';
import {Button} from '@bhunadi/mobile/src/components/Button';
import {Card} from '@bhunadi/mobile/src/components/Card';
import {Row} from '@bhunadi/mobile/src/components/layout/Row';
import {Text} from '@bhunadi/mobile/src/components/Text';
import {TextInLanguage} from '@bhunadi/mobile/src/components/TextInLanguage';
import {ReadAloudButton} from '@bhunadi/mobile/src/screens/DiagnosisScreen/components/ReadAloudButton';
import {colors, radii, spacing} from '@bhunadi/mobile/src/theme';

type Props = {diagnosis: AnalysisResult; onRerun: () => void};

export const SummaryCard = ({diagnosis, onRerun}: Props): ReactNode => {
  const {t} = useTranslation();
  const {language, summary, recommendedActions} = diagnosis;

  return (
    <Card title={t('diagnosis.summary')}>
      <TextInLanguage language={language}>{summary}</TextInLanguage>
      {recommendedActions.length > 0 && (
        <Text role="heading" variant="heading" color={colors.primary}>
          {t('diagnosis.actions')}
        </Text>
      )}
      {recommendedActions.map((action, index) => (
        <Row key={action} align="flex-start">
          <View style={styles.actionNumber}>
            <Text variant="label" color={colors.inverseText}>
              {index + 1}
            </Text>
          </View>
          <TextInLanguage language={language}>{action}</TextInLanguage>
        </Row>
      ))}
      <Row wrap align="flex-start" style={styles.buttons}>
        <View style={styles.button}>
          <ReadAloudButton key={diagnosis.id} diagnosis={diagnosis} />
        </View>
        <View style={styles.button}>
          <Button
            variant="secondary"
            icon="refresh"
            label={t('diagnosis.rerun')}
            onPress={onRerun}
          />
        </View>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  actionNumber: {
    paddingHorizontal: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.primary,
  },
  buttons: {marginTop: spacing.sm},
  button: {flexGrow: 1, maxWidth: '100%', gap: spacing.sm},
});
