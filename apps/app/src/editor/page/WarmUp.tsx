import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Offstage } from '../../ui/Offstage';
import { useContentOptions } from '../use-editor-options';
import { Surface } from './Surface';

/**
 * A phone's first web view has to start the browser engine and compile the editor, which can take a
 * second. This one does that out of sight while the list is being read, and then goes.
 */
export function WarmUp(): ReactNode {
  const [isWarm, setWarm] = useState(false);
  const options = useContentOptions();
  const finish = () => Promise.resolve(true).then(setWarm);
  if (isWarm) return null;
  return (
    <Offstage isHidden style={styles.unseen}>
      <Surface
        page="drawing"
        options={options}
        load={() => finish().then(() => '')}
        save={finish}
        close={() => setWarm(true)}
      />
    </Offstage>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
