pre-commit:
  piped: true
  jobs:
    - name: eslint
      glob: "*.{js,mjs,ts,tsx}"
      run: npx eslint --fix --max-warnings 0 --no-warn-ignored {staged_files}
      stage_fixed: true
    - name: oxlint
      glob: "*.{ts,tsx}"
      run: npx oxlint --no-error-on-unmatched-pattern {staged_files}
    - name: prettier
      run: npx prettier --write --ignore-unknown --log-level warn {staged_files}
      stage_fixed: true
