import { useState, type ReactNode } from 'react';
import { Surface } from '../editor/page/Surface';
import { Unseen } from '../editor/Unseen';
import { useContentOptions } from '../editor/use-editor-options';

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
    <Unseen>
      <Surface
        page="drawing"
        options={options}
        load={() => finish().then(() => '')}
        onDrawn={() => undefined}
        save={finish}
        close={() => setWarm(true)}
      />
    </Unseen>
  );
}
