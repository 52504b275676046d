/* react-native-web ignores thumbColor while a switch is on. A phone applies it in both states. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: #f4f1e8 !important;
}
