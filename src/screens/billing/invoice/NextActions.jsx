import { StyleSheet } from 'react-native';
import { Button, Row } from '../../../components/common';

export default function NextActions({ actions, onBegin }) {
  return (
    <Row wrap gap="sm">
      {actions.map(action => (
        <Button
          key={action.label}
          variant={action === actions.at(-1) ? 'main' : 'outlined'}
          label={action.label}
          needsNetwork
          onPress={() => onBegin(action)}
          style={styles.button}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
