declare module 'smartquotes' {
  export default function smartquotes(text: string): string;
}
