<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <title>Returning to Doorbook</title>
  <script>
    opener.postMessage(location.href, location.origin);
  </script>
</html>
