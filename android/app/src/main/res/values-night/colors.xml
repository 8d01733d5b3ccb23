<resources>
    <color name="primary">#929CF9</color>
</resources>
