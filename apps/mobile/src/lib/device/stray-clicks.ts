/** On a phone, a touch belongs to the view on which it landed until it ends. */
export function dropStrayClicks(): void {}
