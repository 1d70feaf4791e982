/** `action` labels the button that says yes. */
export type Question = { title: string; message: string; action: string };
