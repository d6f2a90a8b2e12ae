import type { ReactNode } from 'react';

import { Card, CardHeader } from '@/components/ui/Card';
import { TextField } from '@/components/ui/TextField';

import type { ConditionForm } from './conditionForm';

export function PaperCard({ form }: { form: ConditionForm }): ReactNode {
  return (
    <Card>
      <CardHeader icon="document-text-outline" title="The Paper" />
      <TextField
        label="Paper notes"
        size="paragraph"
        placeholder="Tone, strength, margins and impression"
        value={form.condition.paperNotes}
        onChangeText={(text) => form.setFields({ paperNotes: text || null })}
      />
      <TextField
        label="Watermark"
        placeholder="Hold the sheet up to the light"
        value={form.condition.watermark}
        onChangeText={(text) => form.setFields({ watermark: text || null })}
      />
    </Card>
  );
}
