/** moment ships no types for its locale files, which are imported for their side effect. */
declare module 'moment/locale/*';
