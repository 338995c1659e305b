<!-- From Android 12, allowBackup="false" doesn't disable device-to-device transfer. -->
<data-extraction-rules>
  <device-transfer>
    <exclude domain="database" path="."/>
    <exclude domain="file" path="."/>
    <exclude domain="sharedpref" path="."/>
  </device-transfer>
</data-extraction-rules>
