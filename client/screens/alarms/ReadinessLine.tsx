import { StyleSheet } from 'react-native';
import { plural } from '@shared/format/amounts';
import { Icon } from '@/components/Icon';
import { Inline } from '@/components/layout';
import { Touchable } from '@/components/Touchable';
import { Type } from '@/components/Type';
import { space } from '@/constants/tokens';
import { useReadinessChecks } from '@/hooks/alarms';
import { useRoutes } from '@/navigation/routes';

export function ReadinessLine() {
  const routes = useRoutes();
  const checks = useReadinessChecks();
  const failing = checks.filter((check) => !check.passes).length;
  const tone = failing > 0 ? 'cost' : 'awake';
  return (
    <Touchable onPress={() => routes.navigate('Readiness')} style={styles.line}>
      <Inline>
        <Icon name="shield" tone={checks.length > 0 ? tone : 'secondary'} size={16} />
        <Type fill variant="label">
          {'Will it ring? '}
          {checks.length > 0 && (
            <Type variant="small" tone={failing > 0 ? 'cost' : 'secondary'}>
              {failing > 0 ? `${plural(failing, 'thing')} to fix` : 'All checks pass'}
            </Type>
          )}
        </Type>
        <Icon name="chevron-right" />
      </Inline>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.lg, marginTop: space.xs, marginBottom: -space.sm },
});
