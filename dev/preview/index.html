<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Tieout</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: MaterialDesignIcons;
        src: url('/fonts/icons/MaterialDesignIcons.ttf');
      }
      /* The second file holds the currency signs, such as the rupee sign. */
      @font-face {
        font-family: Roboto;
        font-weight: 100 900;
        src: url('/fonts/roboto/roboto-latin-wght-normal.woff2');
      }
      @font-face {
        font-family: Roboto;
        font-weight: 100 900;
        src: url('/fonts/roboto/roboto-latin-ext-wght-normal.woff2');
        unicode-range: U+0100-02BA, U+20A0-20AB, U+20AD-20C0;
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A device draws no focus ring around a text field. */
      input,
      textarea {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/preview/index.bundle?platform=web"></script>
  </body>
</html>
