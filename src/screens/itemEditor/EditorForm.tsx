import { useRef, useState, type ReactNode } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { SECTION_HEADINGS } from '@/components/record/sectionHeadings';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import {
  createErrorFocusRequest,
  ErrorFocusContext,
  type ErrorFocusRequest,
} from '@/components/ui/errorFocus';
import { FormPage } from '@/components/ui/FormPage';
import { Notice } from '@/components/ui/Notice';
import { findInvalidSection } from '@/domain/editor/draftValidation';
import { RECORD_SECTIONS, type RecordSection } from '@/domain/editor/editorDraft';
import type { RequiredField } from '@/domain/records/completeness';
import { useToday } from '@/hooks/useServiceContext';
import type { LoadedDraft } from '@/services/draftService';

import { AttributionStep } from './AttributionStep';
import { ConditionStep } from './ConditionStep';
import { DraftProvider } from './DraftProvider';
import { EditionStep } from './EditionStep';
import { IdentificationStep } from './IdentificationStep';
import { MakersStep } from './MakersStep';
import { ProvenanceStep } from './ProvenanceStep';
import { StepBar } from './StepBar';
import { useEditorSession } from './useEditorSession';

interface EditorStep {
  section: RecordSection;
  focusedField?: RequiredField;
}

interface EditorFormProps {
  loadedDraft: LoadedDraft;
  initialStep: EditorStep;
}

export function EditorForm({ loadedDraft, initialStep }: EditorFormProps): ReactNode {
  const today = useToday();
  const { store, editor, saveAndClose, isSaving, errorMessage } = useEditorSession(loadedDraft);
  const [step, setStep] = useState(initialStep);
  const [errorFocusRequest, setErrorFocusRequest] = useState<ErrorFocusRequest | null>(null);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { section, focusedField } = step;
  const nextSection = RECORD_SECTIONS[RECORD_SECTIONS.indexOf(section) + 1];

  function scrollToOffset(y: number): void {
    scrollRef.current?.scrollTo({ y, animated: false });
  }

  function openSection(openedSection: RecordSection): void {
    setStep({ section: openedSection });
    scrollToOffset(0);
  }

  function handleSave(): void {
    const invalidSection = findInvalidSection(store.getState().draft, today);
    if (!invalidSection) {
      saveAndClose();
      return;
    }
    store.setState({ showsAllErrors: true });
    setErrorFocusRequest(createErrorFocusRequest());
    if (invalidSection !== section) openSection(invalidSection);
  }

  const footer = (
    <Columns>
      {nextSection && (
        <Button
          variant="secondary"
          label={`Next: ${SECTION_HEADINGS[nextSection].shortTitle}`}
          onPress={() => openSection(nextSection)}
        />
      )}
      <Button label="Save" isBusy={isSaving} onPress={handleSave} />
    </Columns>
  );

  return (
    <DraftProvider store={store} editor={editor}>
      <StepBar currentSection={section} onSelect={openSection} />
      <FormPage scrollRef={scrollRef} footer={footer} errorMessage={errorMessage}>
        {loadedDraft.isRecovered && section === initialStep.section && (
          <Notice
            tone="primary"
            title="Your unsaved changes are back"
            message="Save to keep them."
          />
        )}
        <ErrorFocusContext value={errorFocusRequest}>
          {section === 'identification' && (
            <IdentificationStep focusedField={focusedField} scrollToOffset={scrollToOffset} />
          )}
          {section === 'makers' && <MakersStep focusedField={focusedField} />}
          {section === 'attribution' && <AttributionStep />}
          {section === 'edition' && <EditionStep />}
          {section === 'condition' && <ConditionStep />}
          {section === 'provenance' && <ProvenanceStep />}
        </ErrorFocusContext>
      </FormPage>
    </DraftProvider>
  );
}
