<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Seed the Loomplan preview</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <label>Replace the preview's database with a SQLite file <input type="file" /></label>
    <p role="status"></p>
    <script type="module">
      import { saveDatabaseFile } from '/services/databaseFileStorage.ts';

      document.querySelector('input').addEventListener('change', async ({ target }) => {
        await saveDatabaseFile(new Uint8Array(await target.files[0].arrayBuffer()));
        document.querySelector('p').textContent = 'Database replaced';
      });
    </script>
  </body>
</html>
