import { Card, Text } from '@mantine/core';
import classes from './MetricsCard.module.css';

export default function MetricsCard({ metrics }) {
  return (
    <Card padding="md">
      <dl className={classes.metrics}>
        {metrics.map(({ label, value, color }) => (
          <div key={label} className={classes.metric}>
            <Text component="dt" size="sm" c="dimmed">
              {label}
            </Text>
            <Text component="dd" className={classes.value} c={color ?? 'navy'}>
              {value}
            </Text>
          </div>
        ))}
      </dl>
    </Card>
  );
}
