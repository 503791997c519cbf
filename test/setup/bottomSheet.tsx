import { Portal, PortalProvider } from '@gorhom/portal';
import { type PropsWithChildren, type Ref, useImperativeHandle, useState } from 'react';
import { ScrollView, TextInput } from 'react-native';

interface ModalProps extends PropsWithChildren {
  ref: Ref<{ present(): void; dismiss(): void }>;
}

/** Unlike the library's own mock, it renders its content only while presented, and in a portal. */
export function BottomSheetModal({ ref, children }: ModalProps) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => setIsPresented(false),
  }));
  return isPresented ? <Portal>{children}</Portal> : null;
}

export const BottomSheetModalProvider = PortalProvider;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;
