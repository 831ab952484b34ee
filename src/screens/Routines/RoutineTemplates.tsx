import type { ReactElement } from 'react';

import { extent } from 'd3-array';
import uniq from 'lodash/uniq';
import Plus from 'lucide-react-native/icons/plus';

import { IconCircle } from '@components/IconCircle';
import { ListGroup } from '@components/ListGroup';
import { ListRow } from '@components/ListRow';
import { SectionHeader } from '@components/SectionHeader';
import { createRecord } from '@database/writes';
import type { RecordFields, Routine, RoutineStep } from '@domain/records';
import { ROUTINE_TEMPLATES } from '@domain/routineTemplates';
import { useAction } from '@hooks/useAction';
import { useRuntime } from '@hooks/useRuntime';

/** `5 days · 5 to 20 min a day` */
const formatDailyMinutes = (steps: RoutineStep[]): string => {
  const minuteRange = uniq(extent(steps, step => step.minutes)).join(' to ');
  return `${steps.length} days · ${minuteRange} min a day`;
};

type RoutineTemplatesProps = { existingNames: string[] };

/** Offers each template that the player has not added yet. */
export const RoutineTemplates = ({
  existingNames,
}: RoutineTemplatesProps): ReactElement | null => {
  const { database } = useRuntime();
  const addTemplate = useAction((template: RecordFields<Routine>) =>
    createRecord(database, 'routines', template),
  );
  const templates = ROUTINE_TEMPLATES.filter(
    template => !existingNames.includes(template.name),
  );

  if (templates.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Start from a template" />
      <ListGroup>
        {templates.map(template => (
          <ListRow
            key={template.name}
            title={template.name}
            subtitle={formatDailyMinutes(template.steps)}
            value={<IconCircle icon={Plus} variant="soft" size={36} />}
            onPress={() => addTemplate.run(template)}
          />
        ))}
      </ListGroup>
    </>
  );
};
