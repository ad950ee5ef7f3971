import { Component, type ReactNode } from 'react';

interface ModalProps {
  children: ReactNode;
  onDismiss?: () => void;
}

/** Replaces the library mock's modal, which shows its content while it is closed. */
class BottomSheetModal extends Component<ModalProps, { isPresented: boolean }> {
  override state = { isPresented: false };

  present() {
    this.setState({ isPresented: true });
  }

  dismiss() {
    this.setState({ isPresented: false }, this.props.onDismiss);
  }

  override render() {
    return this.state.isPresented ? this.props.children : null;
  }
}

export const bottomSheetMock = {
  ...jest.requireActual<object>('@gorhom/bottom-sheet/mock'),
  BottomSheetModal,
};
