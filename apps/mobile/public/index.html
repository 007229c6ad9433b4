<!doctype html>
<html lang="ko">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <title>쌈지</title>
    <link rel="stylesheet" href="/page.css" />
  </head>
  <body>
    <noscript>쌈지를 쓰려면 자바스크립트를 켜 주세요. Ssamji needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
