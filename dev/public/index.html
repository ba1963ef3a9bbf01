<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
  <title>Fardial preview</title>
  <link rel="icon" href="data:,">
  <style>html, body, #root { height: 100%; margin: 0 } body { overflow: hidden; background: #0B0E13 } #root { display: flex }</style>
</head>
<body>
  <div id="root"></div>
  <script src="/dev/index.bundle?platform=web&dev=true" defer></script>
  <!-- The optional body end tag is omitted: Expo inserts the phone entry's script before that tag. -->
