/** The props of the platform's date control, which the entry point hands to the app. */
export interface DateFieldProps {
  label: string;
  /** YYYY-MM-DD. */
  value: string;
  onChange: (value: string) => void;
  themeName: 'dark' | 'light';
  accentColor: string;
  textStyle: { color: string; fontFamily: string; fontSize: number };
}
