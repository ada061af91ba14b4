import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useDeviceServices } from '../../../device/device-services';
import { Button } from '../../../ui/button';
import { ScrollContent } from '../../../ui/scroll-content';
import { closeScreen, ModalScreen } from '../../../ui/stack-screen';
import { Text } from '../../../ui/text';
import { useDiscardGuard } from '../../../ui/use-discard-guard';

interface ActionScreenProps {
  title: string;
  closeLabel?: string;
  button: { label: string; variant?: 'danger'; disabled?: boolean; onPress: () => void };
  /** Says below the button who will be told. */
  effect?: string;
  /** The screen closes when this succeeds. */
  mutation: { isPending: boolean; isSuccess: boolean };
  hasTypedInput?: boolean;
}

/** A modal whose one action sits in the bottom bar and names its effect. */
export function ActionScreen({
  button,
  effect,
  mutation: { isPending, isSuccess },
  hasTypedInput = false,
  children,
  ...header
}: PropsWithChildren<ActionScreenProps>): ReactNode {
  const { triggerHaptic } = useDeviceServices();
  useDiscardGuard(hasTypedInput && !isSuccess);

  useEffect(() => {
    if (!isSuccess) return;
    triggerHaptic('success');
    closeScreen();
  }, [isSuccess, triggerHaptic]);

  const bottomBar = (
    <>
      <Button {...button} isLoading={isPending || isSuccess} />
      {effect && (
        <Text size="caption" color="textMuted" isCentered>
          {effect}
        </Text>
      )}
    </>
  );
  return (
    <ModalScreen {...header} bottomBar={bottomBar}>
      <ScrollContent>{children}</ScrollContent>
    </ModalScreen>
  );
}
