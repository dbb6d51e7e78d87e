import { TextInput } from 'react-native';

// The bottom sheet calls this React Native API, which has an older name here.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

// On a phone, a view that is hidden from accessibility also takes no focus.
new MutationObserver(mutations => {
  for (const { target } of mutations) {
    target.inert = target.ariaHidden === 'true';
  }
}).observe(document.body, { subtree: true, attributeFilter: ['aria-hidden'] });
