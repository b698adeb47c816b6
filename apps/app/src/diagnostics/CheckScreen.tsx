import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { useAttempt } from '../actions/use-attempt';
import { Screen } from '../navigation/Screen';
import { notifications } from '../platform/notifications';
import { size } from '../theme/tokens';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Buttons } from '../ui/Buttons';
import { Column } from '../ui/Column';
import { Text } from '../ui/Text';
import { CHECK_NAMES, type Obstacle } from './checks';
import { shareReport } from './report';
import { ResultRow } from './ResultRow';
import { useChecks } from './use-checks';

const REMEDIES: Record<Obstacle, () => Promise<void> | undefined> = {
  unasked: () => notifications.ask(),
  inexact: () => notifications.askForExactTimes?.(),
  denied: () => Linking.openSettings(),
};

export function CheckScreen(): ReactNode {
  const { t } = useTranslation();
  const { attempt } = useAttempt();
  const { results, isRunning, run, stage } = useChecks();
  const states = Object.values(results).map(({ state }) => state);
  const isDone = states.length > 0 && !isRunning;
  const hasFailed = states.includes('failed') || states.includes('timedOut');
  const obstacle = results.notification?.state === 'blocked' && results.notification.obstacle;

  const remedy = async (cause: Obstacle) => {
    await REMEDIES[cause]();
    await run(['notification']);
  };

  return (
    <Screen title={t('check.title')} isNested>
      <Column width={size.settings}>
        {!isDone && (
          <Text variant="small" color="muted">
            {t('check.intro')}
          </Text>
        )}
        {isDone && hasFailed && <Banner isError message={t('check.someFailed')} />}
        {isDone && !hasFailed && !obstacle && (
          <Banner icon="check" message={t('check.allPassed')} />
        )}
        {obstacle && (
          <Banner
            icon="reminderOff"
            message={t(`reminders.${obstacle}`)}
            actions={[
              {
                label: t(obstacle === 'unasked' ? 'reminders.allow' : 'reminders.openSetting'),
                onPress: () => attempt(() => remedy(obstacle)),
              },
            ]}
          />
        )}
        <View>
          {CHECK_NAMES.map((name) => (
            <ResultRow key={name} name={name} result={results[name]} />
          ))}
        </View>
      </Column>
      {stage}
      <Buttons isFooter>
        {states.length > 0 && (
          <Button
            label={t('check.share')}
            onPress={() => attempt(() => shareReport(results), 'share')}
          />
        )}
        <Button
          kind="primary"
          label={t(isRunning ? 'check.states.running' : isDone ? 'check.runAgain' : 'check.run')}
          isBusy={isRunning}
          onPress={() => attempt(() => run())}
        />
      </Buttons>
    </Screen>
  );
}
