import { useState, useEffect, type PropsWithChildren, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ERROR_TEXTS } from '../api/error-texts';
import { useDeviceServices } from '../device/device-services';
import { TextButton } from './button';
import { ScrollContent } from './scroll-content';
import { closeScreen, ModalScreen } from './stack-screen';
import { showToast } from './toast';
import type { SchemaForm } from './use-schema-form';
import { useDiscardGuard } from './use-discard-guard';

interface FormScreenProps<Values extends FieldValues, Output> {
  title: string;
  form: SchemaForm<Values, Output>;
  submitLabel?: string;
  /** Closes the screen without asking, for example after the record was deleted. */
  isFinished?: boolean;
}

/** A modal form with Cancel and Save. It closes after a successful save, and asks before discarding changes. */
export function FormScreen<Values extends FieldValues, Output>({
  title,
  form,
  submitLabel = 'Save',
  isFinished,
  children,
}: PropsWithChildren<FormScreenProps<Values, Output>>): ReactNode {
  const { triggerHaptic } = useDeviceServices();
  const { isDirty, isSubmitting } = form.formState;
  const [isSaved, setIsSaved] = useState(false);
  const shouldClose = isSaved || isFinished === true;
  useDiscardGuard(isDirty && !shouldClose);

  useEffect(() => {
    if (!shouldClose) return;
    triggerHaptic('success');
    closeScreen();
  }, [shouldClose, triggerHaptic]);

  async function saveForm(): Promise<void> {
    // The invalid field may be scrolled out of view, so a toast repeats its message.
    const message = form.findValidationMessage();
    if (message) showToast({ kind: 'error', title: ERROR_TEXTS.validation_failed.title, message });
    setIsSaved(await form.submit());
  }

  return (
    <ModalScreen
      title={title}
      actions={<TextButton label={submitLabel} isLoading={isSubmitting || shouldClose} onPress={saveForm} />}
    >
      <ScrollContent>{children}</ScrollContent>
    </ModalScreen>
  );
}
