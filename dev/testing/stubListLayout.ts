import { StyleSheet, View } from 'react-native';

const SCREEN_SIZE = { width: 390, height: 844 };
const ROW_HEIGHT = 80;

/**
 * Gives a FlashList and its rows a phone's dimensions, so that it renders one screenful.
 * Jest has no layout engine, and without measurements the list renders every row.
 */
export function stubListLayout(): void {
  jest.spyOn(View.prototype, 'measureLayout').mockImplementation(function (
    this: View,
    _ancestor,
    onSuccess,
  ) {
    const isRow = StyleSheet.flatten([this.props.style]).position === 'absolute';
    onSuccess(0, 0, SCREEN_SIZE.width, isRow ? ROW_HEIGHT : SCREEN_SIZE.height);
  });
}
