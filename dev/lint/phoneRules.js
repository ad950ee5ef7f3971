// Code that works in the browser preview and in tests, but fails or bloats the app on a phone.

const NO_TREE_SHAKING = 'Metro does not tree-shake: import the one file that is needed.';

const PHONE_IMPORTS = [
  {
    name: 'react-native',
    importNames: ['Alert', 'Modal'],
    message: 'A native modal covers sheets and toasts: use Sheet or ConfirmDialog.',
  },
  { name: 'lucide-react-native', allowTypeImports: true, message: NO_TREE_SHAKING },
  { name: 'date-fns', allowTypeImports: true, message: NO_TREE_SHAKING },
  { name: 'zod', message: 'The root entry bundles every locale: import zod/v3.' },
  { name: '@expo-google-fonts/barlow', message: NO_TREE_SHAKING },
  { name: '@expo-google-fonts/barlow-semi-condensed', message: NO_TREE_SHAKING },
  {
    name: '@react-native-community/netinfo',
    importNames: ['useNetInfo', 'useNetInfoInstance'],
    message: 'The hooks can turn reachability polling back on.',
  },
];

const PHONE_PROPERTIES = [
  ...['toSorted', 'toReversed', 'toSpliced'].map((property) => ({
    property,
    message: 'Hermes lacks this method.',
  })),
  { object: 'Object', property: 'groupBy', message: 'Hermes lacks this method.' },
  { property: 'canOpenURL', message: 'Android reports web links as refused: call openURL.' },
  {
    property: 'withExclusiveTransactionAsync',
    message: 'It opens a second connection, which has foreign keys off.',
  },
];

const selectElementWithout = (namePattern, attributeName) =>
  `JSXOpeningElement[name.name=${namePattern}]:not(:has(> JSXAttribute[name.name="${attributeName}"]))`;

const PHONE_SYNTAX = [
  {
    selector: 'Property[key.name="fontWeight"]',
    message: "On Android, fontWeight replaces the loaded font: use one of AppText's variants.",
  },
  {
    selector: selectElementWithout(
      '/^(BottomSheet)?(ScrollView|FlatList|SectionList|FlashList)$/',
      'keyboardShouldPersistTaps',
    ),
    message: 'Without keyboardShouldPersistTaps="handled", the first tap only blurs the field.',
  },
  {
    selector: selectElementWithout('"KeyboardAvoidingView"', 'behavior'),
    message: 'Edge-to-edge Android does not resize for the keyboard: set behavior="padding".',
  },
  {
    selector:
      'JSXOpeningElement[name.name=/TextInput$/] > JSXAttribute[name.name=/^(selection|selectTextOnFocus)$/]',
    message: 'A controlled selection fights the keypad, which edits the end of the text.',
  },
  {
    selector:
      'CallExpression[callee.object.name="Gesture"][callee.property.name=/^(Pan|Pinch|Tap|LongPress|Rotation|Fling)$/]:not(MemberExpression[property.name="runOnJS"] CallExpression)',
    message: 'A gesture callback that calls a plain function throws without .runOnJS(true).',
  },
  {
    selector: `${selectElementWithout('"TextInput"', 'disableKeyboardShortcuts')} > JSXAttribute[name.name="showSoftInputOnFocus"]`,
    message: 'Without disableKeyboardShortcuts, an iPad shows its shortcuts bar over the keypad.',
  },
  {
    selector: 'JSXOpeningElement[name.name="ActivityIndicator"] > JSXAttribute[name.name=/^aria-/]',
    message: 'ActivityIndicator reads aria props only on the web: put them on a View around it.',
  },
  {
    selector: 'Property[key.name="presentation"][value.value=/modal|sheet/i]',
    message: 'A modal screen covers sheets and toasts.',
  },
  {
    selector: 'BinaryExpression[left.object.name="Platform"][right.value="web"]',
    message: 'The source is for the phone. The preview passes its stand-ins in through Services.',
  },
  {
    selector:
      'TemplateElement[value.raw=/INSERT OR REPLACE/i], Literal[value=/INSERT OR REPLACE/i]',
    message: 'Replacing a row deletes its children: use ON CONFLICT DO UPDATE.',
  },
];

module.exports = { PHONE_IMPORTS, PHONE_PROPERTIES, PHONE_SYNTAX };
