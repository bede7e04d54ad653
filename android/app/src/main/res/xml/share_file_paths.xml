<paths>
  <files-path name="files" path="." />
  <cache-path name="cache" path="." />
</paths>
