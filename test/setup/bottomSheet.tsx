import { Portal, PortalProvider } from '@gorhom/portal';
import {
  type PropsWithChildren,
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';
import { ScrollView, TextInput } from 'react-native';

interface ModalProps extends PropsWithChildren {
  ref: Ref<{ present(): void; dismiss(): void }>;
  onChange: (snapIndex: number) => void;
}

/** Unlike the library's own mock, it renders its content only while presented, and in a portal. */
export function BottomSheetModal({ ref, onChange, children }: ModalProps) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => setIsPresented(false),
  }));
  // The content's mount stands for the end of the opening animation.
  return isPresented ? (
    <Portal>
      {children}
      <MountEffect onMount={() => onChange(0)} />
    </Portal>
  ) : null;
}

function MountEffect({ onMount }: { onMount: () => void }) {
  const handleMount = useEffectEvent(onMount);
  useEffect(() => handleMount(), []);
  return null;
}

export const BottomSheetModalProvider = PortalProvider;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;
