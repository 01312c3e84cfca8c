import { type ReactElement, useState } from 'react';
import type { IconName } from '@/components/ui/Icon';
import { ListRow, RowGroup, ToggleRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';

export interface Choice {
  readonly id: string;
  readonly title: string;
  readonly detail?: string;
  readonly icon: IconName;
}

interface Props {
  /** Each choice gets `<testID>-<id>`. */
  testID: string;
  title: string;
  choices: readonly Choice[];
  chosen: Choice;
  onChoose: (id: string) => void;
}

/** Shows the choice that was made, and opens the others in a sheet. */
export function Picker({ testID, title, choices, chosen, onChoose }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  function choose(id: string): void {
    setOpen(false);
    onChoose(id);
  }
  return (
    <>
      <RowGroup>
        <ListRow testID={testID} {...chosen} onPress={() => setOpen(true)} />
      </RowGroup>
      {open && (
        <Sheet testID={`${testID}-sheet`} title={title} onClose={() => setOpen(false)}>
          <RowGroup>
            {choices.map(({ id, ...row }) => (
              <ToggleRow
                key={id}
                testID={`${testID}-${id}`}
                look="checkbox"
                {...row}
                value={id === chosen.id}
                onChange={() => choose(id)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
