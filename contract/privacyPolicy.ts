/** The one text, in Markdown, that the app and the server's page both show. */
export const privacyPolicy = `## In short

Your health records stay on your phone. The server holds only your account. Nothing is sold or shared, and there are no ads.

## Your account

The server keeps:

- your email address and a random account number
- a one-way hash of your password, never the password itself
- when you created the account and accepted the disclaimer
- a one-way hash of each sign-in and reset link, with when it was last used or runs out

To slow down password guessing, it also counts recent tries under scrambled forms of the email and network address. These counts are gone within two hours. It keeps no other note of your network address or device.

It sends mail only when a password reset is asked for, or when your password or email changes. That mail passes through the mail service that the server is set up with.

## Your records

Weights, food and water, appointments, medications, contacts and settings are stored on your phone, or in your browser if you use the app there. They are never sent to the server, and the app keeps them out of your phone's cloud backups. If you lose the phone or uninstall the app, they can't be recovered, so export them now and then.

## Exports

A spreadsheet or PDF is made on your device, only when you ask for one. It goes only where you choose to send it. Deleting your account does not reach copies that you have sent or saved elsewhere.

## Camera

The camera is used only while the barcode scanner is open. Barcodes are read on the device and matched against your own saved foods. No picture is saved or sent.

On Android, barcodes are read by Google's ML Kit, which normally reports usage figures to Google. The app is built with that reporting removed, but this has not been confirmed on a device.

## Map

When you open the program map, your phone fetches map pictures from Mapbox. Mapbox then sees your network address and the area shown. Its telemetry is turned off, and the app never asks for your location. The browser version shows a list and does not contact Mapbox.

## Reminders

Reminders and timer alerts are set on your device, and only when you turn them on. No server sends you notifications.

## Feedback

An idea leaves your device only when you send it yourself, through a mail or other app that you choose. Whoever receives it sees what you wrote and who sent it. No records are attached.

## Deleting your account

Delete account, in Settings, erases your account from the server and your records from that device. Other devices keep their own records until you erase them there or uninstall the app. Without the app, use the page /delete-account on the server; it erases the account alone.

The account stops working at once. Traces can stay in the database's own files until it tidies them: up to an hour with the built-in database, and longer with PostgreSQL. A backup of the server made before the deletion keeps the account details listed above until that backup is discarded. No server backup holds health records.
`;
